// `npm run dev`: the API, the browser preview, and Metro for a phone's development build.
import { concurrently } from 'concurrently';
import { ensureDatabase } from './database';
import { contactOf, PEOPLE } from './seed/people';
import { devSettings, LOOPBACK } from './settings';

const { PREVIEW_PORT, METRO_PORT, DEV_DATABASE, servesPhone, publicUrl, apiUrl, deskUrl } =
  devSettings;

const server = {
  name: 'api',
  command: `tsx watch --clear-screen=false server/index.ts ${servesPhone ? '' : '--no-phone'}`,
};
const preview = {
  name: 'preview',
  command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
  env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_DESK_URL: deskUrl },
};
const phone = {
  name: 'phone',
  command: `npm start -- --port ${METRO_PORT}`,
  cwd: '../app',
  env: { API_URL: publicUrl },
  // Expo shows its QR code and takes key presses only when it has the terminal.
  raw: true,
};

function startAll(): void {
  console.log(`
  Preview        http://${LOOPBACK}:${PREVIEW_PORT}/phone.html
  API            ${publicUrl}, described at /openapi.json
  Sign-in codes  ${deskUrl}, and beside the preview
  Demo accounts  ${PEOPLE.map(({ name }) => contactOf(name)).join('\n                 ')}
  Organiser      ${contactOf('priya')}
`);
  const commands = servesPhone ? [server, preview, phone] : [server, preview];
  concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

ensureDatabase(DEV_DATABASE).then(startAll, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
