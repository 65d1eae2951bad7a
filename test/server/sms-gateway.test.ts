import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { gatewaySender } from '@wayfellow/server/senders/sms.sender';
import { expect, onTestFinished, test } from 'vitest';

const SMS = { to: '+447400123456', text: '123456 is your Wayfellow code' };

async function openGateway(status = 200) {
  const requests = [];
  const http = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, authorization: headers.authorization, body: await json(request) });
    response.writeHead(status).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close());
  return { host: `127.0.0.1:${http.address().port}`, requests };
}

test("a text is posted to the gateway's address", async () => {
  const { host, requests } = await openGateway();
  await gatewaySender(`http://${host}/send?key=1`).send(SMS);
  expect(requests).toEqual([{ url: '/send?key=1', body: SMS }]);
});

test('a password in the address is sent as basic authentication', async () => {
  const { host, requests } = await openGateway();
  await gatewaySender(`http://club:p%40ss@${host}/send`).send(SMS);
  expect(requests).toMatchObject([{ authorization: `Basic ${btoa('club:p@ss')}` }]);
});

test("the gateway's refusal is a failure", async () => {
  const { host } = await openGateway(402);
  await expect(gatewaySender(`http://${host}`).send(SMS)).rejects.toThrow('answered 402');
});
