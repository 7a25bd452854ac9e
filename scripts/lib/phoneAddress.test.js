import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneAddress } from './phoneAddress.js';

const onWifi = async () => ({ address: '192.168.1.20', internal: false });

test("an API open to the network is called at the computer's address, on any port", async () => {
  for (const [host, port] of [
    ['0.0.0.0', 3000],
    ['::', 4567],
  ]) {
    assert.equal(await phoneAddress({ host, port }, onWifi), `http://192.168.1.20:${port}`);
  }
});

test('an API on one interface is called there', async () => {
  const at = (host) => phoneAddress({ host, port: 3000 }, onWifi);
  assert.equal(await at('10.0.0.5'), 'http://10.0.0.5:3000');
  assert.equal(await at('fd00::5'), 'http://[fd00::5]:3000');
});

test('with no network, it says so instead of sending the phone to itself', async () => {
  const loopback = async () => ({ address: '127.0.0.1', internal: true });
  const none = () => Promise.reject(new Error('No LAN gateway found'));
  for (const findNetwork of [loopback, none]) {
    await assert.rejects(phoneAddress({ host: '0.0.0.0', port: 3000 }, findNetwork), /no network/);
  }
});
