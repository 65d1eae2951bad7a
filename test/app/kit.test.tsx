import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { displayNameSchema } from '@wayfellow/core';
import { HeroUINativeProvider } from 'heroui-native/provider';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmProvider } from '@/components/Confirm';
import { LeaderboardRow } from '@/components/LeaderboardRow';
import { PagedList } from '@/components/PagedList';
import { ProgressPill } from '@/components/ProgressPill';
import { RenameSheet } from '@/components/RenameSheet';
import { SelectField } from '@/components/SelectField';
import { SheetHost } from '@/components/Sheet';
import { ApiError } from '@/services/api/api-error';
import { createWayfellow } from '@/services/wayfellow';
import { WayfellowProvider } from '@/stores/wayfellow.store';
import { createTestPhone } from '../support/phone';
import { createMemoryServer } from './support/memory-server';

let phone;
beforeEach(async () => {
  const { url, fetch, WebSocket } = createMemoryServer();
  phone = await createTestPhone(url, { fetch, WebSocket });
});
afterEach(() => phone.kill());

function show(element) {
  render(
    <GestureHandlerRootView>
      <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
        <ConfirmProvider>
          <WayfellowProvider wayfellow={phone.launch(createWayfellow)}>{element}</WayfellowProvider>
          <SheetHost />
        </ConfirmProvider>
      </HeroUINativeProvider>
    </GestureHandlerRootView>,
  );
}

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

describe('a form in a sheet', () => {
  async function typeName(name, onSave = jest.fn()) {
    const onClose = jest.fn();
    const field = { label: 'Name', initialValue: 'Ada', schema: displayNameSchema };
    show(<RenameSheet isOpen title="Rename" {...field} onSave={onSave} onClose={onClose} />);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
    return { onSave, onClose };
  }

  test('saves the text as its schema tidies it', async () => {
    const { onSave } = await typeName('  Bo  Lee ');

    await tap('Save');

    expect(onSave).toHaveBeenCalledWith('Bo Lee');
  });

  test('asks before it drops typed text', async () => {
    const { onClose } = await typeName('Bo');

    await tap('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('says why a save failed, and keeps the text', async () => {
    await typeName('Bo', jest.fn().mockRejectedValue(new ApiError('server')));

    await tap('Save');

    expect(await screen.findByText(/Wayfellow is having trouble/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bo');
  });
});

describe('a paged list', () => {
  function Board({ fetchPage }) {
    const [client] = useState(() => new QueryClient());
    const paging = { initialPageParam: null, getNextPageParam: (page) => page.next };
    const query = useInfiniteQuery(
      { queryKey: ['board'], queryFn: fetchPage, retry: false, gcTime: Infinity, ...paging },
      client,
    );
    const row = (name) => <LeaderboardRow rank={1} name={name} value="3 km" />;
    return <PagedList query={query} keyOf={String} renderItem={row} empty={<></>} />;
  }

  test('fetches the next page when its end is in view', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['Ada'], next: 'more' })
      .mockResolvedValueOnce({ items: ['Bo'], next: null });

    show(<Board fetchPage={fetchPage} />);

    expect(await screen.findByText('Bo')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const fetchPage = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('timeout'))
      .mockResolvedValueOnce({ items: ['Ada'], next: null });
    show(<Board fetchPage={fetchPage} />);
    await screen.findByText(/That took too long/);

    await tap('Retry');

    expect(await screen.findByText('Ada')).toBeOnTheScreen();
  });

  test('says that the phone is offline when it has nothing to show', async () => {
    phone.set({ isOnline: false });

    show(<Board fetchPage={() => new Promise(() => {})} />);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

test('choosing an action closes its sheet first', async () => {
  const calls = [];
  const actions = [{ label: 'Delete', icon: Trash, onPress: () => calls.push('delete') }];
  show(<ActionSheet isOpen title="Route" actions={actions} onClose={() => calls.push('close')} />);

  await tap('Delete');

  expect(calls).toEqual(['close', 'delete']);
});

test('a dropdown tells a screen reader what is chosen', () => {
  const options = [{ value: 'ride', label: 'Ride' }];

  show(<SelectField label="Activity" options={options} value="ride" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Activity: Ride')).toBeOnTheScreen();
});

test('progress past the target reads as full', () => {
  show(<ProgressPill label="Distance" fraction={1.02} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});
