import { WebSocket } from 'ws';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { type PhoneOptions, SimulatedPhone } from '../../dev/stand-ins/phone';

const Blank = () => null;

/** A simulated phone that reaches `apiUrl` through Node. It draws no native views. */
export function createTestPhone(apiUrl: string, options: Partial<PhoneOptions> = {}) {
  return SimulatedPhone.create({
    apiUrl,
    clock: new SimulatedClock(),
    fetch,
    WebSocket,
    views: { TrackMap: Blank, PointPicker: Blank, DateInput: Blank },
    ...options,
  });
}
