import {screen, waitFor} from '@testing-library/react-native';
import {createErrorReply} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';

const RECEIPT = {platform: 'ios', signedTransaction: 'signed'};

async function renderUpgrade(billingOverrides) {
  const billing = {
    isAvailable: true,
    getDisplayPrice: async () => '$10.00',
    purchasePro: async () => RECEIPT,
    listReceipts: async () => [],
    listUnfinishedReceipts: async () => [],
    finishPurchase: jest.fn(),
    ...billingOverrides,
  };
  const context = await renderApp({route: {name: 'Upgrade'}, platformOverrides: {billing}});
  return {
    ...context,
    billing,
    pressButton: async (name) => context.user.press(await screen.findByRole('button', {name})),
  };
}

test('a purchase is finished after the server grants the plan', async () => {
  const {billing, pressButton} = await renderUpgrade();

  await pressButton('Get Pro for $10.00');

  await screen.findByText('You’re on Pro');
  expect(billing.finishPurchase).toHaveBeenCalledWith(RECEIPT);
});

test('a purchase stays unfinished when the server does not take its receipt', async () => {
  const {backend, billing, pressButton} = await renderUpgrade();
  backend.on('POST /plan/receipt', () => createErrorReply(503, 'store_unavailable'));

  await pressButton('Get Pro for $10.00');

  await screen.findByText('Purchases can’t be checked right now. Try again later.');
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test('an unfinished purchase is redeemed at launch', async () => {
  const {backend} = await renderUpgrade({listUnfinishedReceipts: async () => [RECEIPT]});

  await waitFor(() => expect(backend.user.plan).toBe('pro'));
});

test('a cancelled purchase sends no receipt', async () => {
  const {backend, pressButton} = await renderUpgrade({purchasePro: async () => null});

  await pressButton('Get Pro for $10.00');

  await screen.findByRole('button', {name: 'Get Pro for $10.00', disabled: false});
  expect(backend.user.plan).toBe('free');
});

test('Restore purchases redeems an earlier purchase', async () => {
  const {pressButton} = await renderUpgrade({listReceipts: async () => [RECEIPT]});

  await pressButton('Restore purchases');

  expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
});

test('Restore purchases redeems a valid purchase that follows a refunded one', async () => {
  const refundedReceipt = {...RECEIPT, signedTransaction: 'refunded'};
  const {backend, pressButton} = await renderUpgrade({listReceipts: async () => [refundedReceipt, RECEIPT]});
  backend.on('POST /plan/receipt', ({body}) =>
    body.signedTransaction === 'refunded'
      ? createErrorReply(400, 'purchase_revoked')
      : {body: Object.assign(backend.user, {plan: 'pro', sopLimit: null})},
  );

  await pressButton('Restore purchases');

  expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
});

test('Restore purchases says when there is nothing to restore', async () => {
  const {pressButton} = await renderUpgrade();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No earlier purchase was found')).toBeOnTheScreen();
});

test('a build without a store says that purchases are unavailable', async () => {
  await renderApp({route: {name: 'Upgrade'}});

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
});
