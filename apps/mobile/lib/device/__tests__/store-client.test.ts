import { PLUS_PRODUCT_ID } from '@forelook/contract';
import StoreBilling from '@/modules/store-billing';
import { storeClient } from '../store-client';

jest.mock('@/modules/store-billing', () => {
  const { NativeModule } = require('expo');
  const calls = { loadOffer: jest.fn(), buy: jest.fn(), receipts: jest.fn(), finish: jest.fn() };
  return Object.assign(new NativeModule(), calls);
});

test.each([
  ['P7D', { unit: 'day', count: 7 }],
  ['P1W', { unit: 'week', count: 1 }],
  ['P12M', { unit: 'month', count: 12 }],
  ['P1Y', { unit: 'year', count: 1 }],
])("an offer for %s keeps the store's wording of the price", async (duration, period) => {
  StoreBilling.loadOffer.mockResolvedValue({ price: '3,99 €', period: duration });
  expect(await storeClient.loadOffer()).toEqual({ price: '3,99 €', period });
  expect(StoreBilling.loadOffer).toHaveBeenLastCalledWith(PLUS_PRODUCT_ID);
});

test.each([null, { price: '$1', period: 'P1' }, { price: '$1', period: 'P1M3D' }])(
  'there is no offer when the store answers %j',
  async (answer) => {
    StoreBilling.loadOffer.mockResolvedValue(answer);
    expect(await storeClient.loadOffer()).toBeNull();
  },
);

test('a purchase names the account, and stays unfinished until told otherwise', async () => {
  StoreBilling.buy.mockResolvedValue({ status: 'purchased', receipt: 'signed' });
  const { receipt } = await storeClient.buy('account-1');
  expect(StoreBilling.buy).toHaveBeenCalledWith(PLUS_PRODUCT_ID, 'account-1');
  expect(StoreBilling.finish).not.toHaveBeenCalled();

  await storeClient.finish(receipt);
  expect(StoreBilling.finish).toHaveBeenCalledWith('signed');
});

test("only a refresh may ask for the store's password", async () => {
  await storeClient.receipts({ refresh: false });
  await storeClient.receipts({ refresh: true });
  expect(StoreBilling.receipts.mock.calls).toEqual([[false], [true]]);
});

test('late receipts arrive until the listener leaves', () => {
  const listener = jest.fn();
  const leave = storeClient.onReceipt(listener);
  StoreBilling.emit('onReceipt', { receipt: 'approved' });
  leave();
  StoreBilling.emit('onReceipt', { receipt: 'renewed' });
  expect(listener.mock.calls).toEqual([['approved']]);
});
