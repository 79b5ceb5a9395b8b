import { screen, waitFor } from '@testing-library/react-native';
import { callApi } from '../../../../../server/testing/call-api.ts';
import { emptyCompany } from '../../../../../server/testing/companies.ts';
import { linksMailedTo } from '../../../../../server/testing/mailed-links.ts';
import { NEW_PASSWORD, PASSWORD } from '../../../../../server/testing/values.ts';
import { wifiSignInPage } from '../../../../testing/faults.ts';
import { newPhone, phoneOf, type Phone } from '../../../../testing/phone.tsx';

describe('a forgotten password', () => {
  test('gets a link mailed to the address typed for sign-in', async () => {
    const { admin } = await emptyCompany();
    const phone = await newPhone();
    await phone.type('E-mail', admin.member.email);

    await phone.tap('Forgot your password?');

    expect(await screen.findByText(`Check your mail at ${admin.member.email}`)).toBeVisible();
    await waitFor(async () => {
      expect(await linksMailedTo(admin.member.email)).toEqual([
        expect.stringContaining('/reset-password#token='),
      ]);
    });
  });

  test('with no address typed asks for one', async () => {
    const phone = await newPhone();

    await phone.tap('Forgot your password?');

    expect(await screen.findByText('Fill this in.')).toBeVisible();
  });

  test('does not take a Wi-Fi sign-in page for a sent mail', async () => {
    const phone = await newPhone();
    phone.faults.set('/auth/forgot', wifiSignInPage);
    await phone.type('E-mail', 'sam@example.com');

    await phone.tap('Forgot your password?');

    expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  });
});

describe('changing the password', () => {
  async function fillIn(phone: Phone, currentPassword = PASSWORD) {
    await phone.openTab('More');
    await phone.tap('Change password');
    await phone.type('Current password', currentPassword);
    await phone.type('New password', NEW_PASSWORD);
  }

  test('no scroll view around Save takes its tap to close the keyboard', async () => {
    const { scanner } = await emptyCompany();
    await fillIn(await phoneOf(scanner));

    const tapSettings: unknown[] = [];
    const save = screen.getByRole('button', { name: 'Save' });
    for (let view = save.parent; view !== null; view = view.parent) {
      if (view.type === 'RCTScrollView') tapSettings.push(view.props.keyboardShouldPersistTaps);
    }

    expect(tapSettings).toEqual(['handled']);
  });

  test('makes the new one work', async () => {
    const { scanner } = await emptyCompany();
    const phone = await phoneOf(scanner);
    await fillIn(phone);

    await phone.tap('Save');

    expect(await screen.findByText('Password changed')).toBeVisible();
    const body = { email: scanner.member.email, password: NEW_PASSWORD };
    expect(await callApi('POST', '/auth/login', { body })).toMatchObject({ status: 200 });
  });

  test('with a wrong current one says so, and keeps the new one typed', async () => {
    const { scanner } = await emptyCompany();
    const phone = await phoneOf(scanner);
    await fillIn(phone, 'not the password');

    await phone.tap('Save');

    expect(await screen.findByText('This is not your current password.')).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('with no signal says that it needs one', async () => {
    const { scanner } = await emptyCompany();
    const phone = await phoneOf(scanner);
    await fillIn(phone);
    await phone.goOffline();

    await phone.tap('Save');

    expect(await screen.findByText(/Can't reach the server\. Check/)).toBeVisible();
  });
});
