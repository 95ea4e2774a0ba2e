import { configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { AppRoot } from '@/screens/root/AppRoot';
import { loadApp } from '@/state/loadApp';

import { createAccountServices } from '../../adapters/account/accountServices';
import { openNodeConnection } from '../../dev/node/nodeDatabase';

configure({ asyncUtilTimeout: 20_000 });

const shareFile = jest.fn(async () => undefined);

/** Starts the app without a backend or a store. */
async function launchApp() {
  const services = {
    backendUrl: null,
    openSqlConnection: async () => openNodeConnection(),
    crashReporter: { sendReport: jest.fn() },
    files: { shareFile },
    ...createAccountServices(null),
    billing: {
      currentEntitlement: () => Promise.reject(new Error('offline')),
      subscribe: () => jest.fn(),
    },
  };
  const startup = loadApp(services);
  await startup;
  renderRouter('./app', {
    wrapper: ({ children }) => (
      <AppRoot services={services} initialStartup={startup}>
        {children}
      </AppRoot>
    ),
  });
  await pressText('Get started');
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function priceOnShopee() {
  await launchApp();
  await pressText('Create your first platform');
  await pressText('Shopee');
  await pressText('Add Shopee');
  await typeText('Product name', 'Mug');
  await typeText('Product cost', '30,00');
  await typeText('Desired margin', '20');
  await pressText('Calculate');
}

async function saveAndOpenHistory() {
  await priceOnShopee();
  await pressText('Save to history');
  await screen.findByText('Saved');
  await pressText('Edit inputs');
  await pressText('History');
}

test('a cost of 30,00 at a 20% margin on Shopee is R$ 57.50', async () => {
  await priceOnShopee();

  expect(await screen.findByTestId('result-price')).toHaveTextContent('R$ 57.50');
});

test('a money field opens the decimal keypad', async () => {
  await launchApp();

  expect(await screen.findByLabelText('Product cost')).toHaveProp('inputMode', 'decimal');
});

test('a screen reader can move the price slider', async () => {
  await priceOnShopee();

  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByTestId('result-price')).toHaveTextContent('R$ 58.00');
});

test('a saved price appears in History', async () => {
  await saveAndOpenHistory();

  expect(await screen.findByTestId('history-entry')).toHaveTextContent(/Shopee.*57\.50/);
});

test('an export passes a workbook to the share sheet', async () => {
  await saveAndOpenHistory();
  fireEvent.press(await screen.findByLabelText('Export'));
  await screen.findByText('1 calculation');

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: expect.stringMatching(/\.xlsx$/) }),
    ),
  );
});

test('a screen reader can delete a History entry', async () => {
  await saveAndOpenHistory();

  fireEvent(await screen.findByTestId('history-entry'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
