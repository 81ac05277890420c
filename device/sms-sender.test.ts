import { createFakeBinding } from '@/test/support/fake-binding';

import { createSmsSender } from './sms-sender';

function sendWith(sendSms: () => Promise<number>) {
  return createSmsSender(createFakeBinding({ sendSms }).binding).send('3315', 'ACK', 2);
}

it('sends through the given subscription and resolves on RESULT_OK', async () => {
  const sendSms = jest.fn().mockResolvedValue(-1);

  await expect(sendWith(sendSms)).resolves.toBeUndefined();
  expect(sendSms).toHaveBeenCalledWith('3315', 'ACK', 2);
});

it.each([
  [0, 'failed'],
  [1, 'failed'],
  [2, 'no_service'],
  [4, 'no_service'],
  [7, 'failed'],
  [9, 'no_service'],
  [100, 'no_service'],
])('maps result code %i to %s', async (resultCode, code) => {
  await expect(sendWith(async () => resultCode)).rejects.toMatchObject({ code });
});

it.each([
  ['ERR_SMS_PERMISSION', 'permission'],
  ['ERR_UNEXPECTED', 'failed'],
])('maps native error %s to %s', async (nativeCode, code) => {
  await expect(sendWith(() => Promise.reject({ code: nativeCode }))).rejects.toMatchObject({
    code,
  });
});
