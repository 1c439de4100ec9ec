import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { getExchanges, getRewardOptions } from '../../../dev/fakeBackend/routes/exchanges';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import type { Schemas } from '../../api/types';

const code = '7KQ2-M9XA-44HT';

async function openExchange(fields: Partial<Schemas['ExchangeDetail']> = {}): Promise<TestPhone> {
  const testPhone = await createRegisteredPhone();
  const { backend, getResident } = testPhone;
  const [option] = getRewardOptions(backend.state).A as [Schemas['RewardOption']];
  const exchange: Schemas['Exchange'] = {
    id: '0194a3c2-7b1e-7c55-9d10-3f6a8e2b4c71',
    option,
    units: 1,
    points: 500,
    status: 'fulfilled',
    createdAt: '2026-03-20T10:00:00+09:00',
  };
  getExchanges(getResident()).push({ ...exchange, giftCodes: [{ code }], ...fields });
  renderApp(testPhone);
  await press('Points', 'tab');
  await press('My exchanges and codes');
  await press(/Cashless gift code × 1/);
  return testPhone;
}

test('copies a code from an earlier fiscal year', async () => {
  const { phone } = await openExchange();
  await press('Copy');
  expect(phone.getState().clipboardText).toBe(code);
});

test("shares a code through the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openExchange();
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: code });
});

test('opens a gift that is a web address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openExchange({ giftCodes: [{ code: 'https://gift.example/abc' }] });
  await press('Open gift');
  expect(openUrl).toHaveBeenCalledWith('https://gift.example/abc');
});

test('marks an expired code', async () => {
  await openExchange({ giftCodes: [{ code, expiresOn: '2027-01-14' }] });
  expect(await screen.findByText('Expired 14 January 2027')).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await openExchange({ status: 'rejected', giftCodes: [], rejectionReason: 'Second account' });
  expect(await screen.findByText('Second account')).toBeOnTheScreen();
});

test('keeps codes off the disk', async () => {
  const { diskContents, getAccount } = await openExchange();
  await screen.findByText(code);
  getAccount().queryClient.setQueryData(['later-write'], true);

  await waitFor(() => expect(JSON.stringify(diskContents)).toContain('later-write'));
  expect(JSON.stringify(diskContents)).not.toContain(code);
});
