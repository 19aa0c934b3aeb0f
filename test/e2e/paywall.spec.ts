import { test } from './support/fixtures';

test('Pro stays off when the store cancels or refuses, and lasts once bought', async ({
  angler,
}) => {
  await angler.open('/pro');
  await angler.sees('€29.99 a year');

  await angler.devControl('Cancel purchases');
  await angler.tap('Subscribe');
  await angler.sees('The purchase was cancelled.');
  await angler.devControl('Refuse purchases');
  await angler.tap('Subscribe');
  await angler.sees('The store refused the purchase.');

  await angler.devControl('Accept purchases');
  await angler.tap('Subscribe');
  await angler.sees('Welcome to Pro.');
  await angler.page.goto('/pro');
  await angler.sees('Pro is active.');
});

test('an earlier purchase is restored, and only if there is one', async ({ angler }) => {
  await angler.open('/pro');
  await angler.tap('Restore purchase');
  await angler.sees('The store has no earlier purchase');

  await angler.devControl('Pro to restore');
  await angler.tap('Restore purchase');
  await angler.sees('Pro is restored.');
});
