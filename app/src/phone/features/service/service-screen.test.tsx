import { screen } from '@testing-library/react-native';
import { phoneOf } from '../../../../testing/phone.tsx';
import { companyWithFault, companyWithTechnician } from '../../../../testing/service.ts';

test('the Service list is one tap from Home, with no signal', async () => {
  const { technician } = await companyWithFault();
  const phone = await phoneOf(technician);
  await phone.goOffline();

  await phone.tap('Service (1)');

  expect(await screen.findByText('Leaks at the valve')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Harbor Café/ })).toBeVisible();
});

test('Home says nothing of service while no machine needs any', async () => {
  const { technician } = await companyWithTechnician();

  await phoneOf(technician);

  await screen.findByText('Brewer');
  expect(screen.queryByText(/^Service/)).toBeNull();
});

test('Home says nothing of service to a member who may not service', async () => {
  const { scanner } = await companyWithFault();

  await phoneOf(scanner);

  await screen.findByRole('button', { name: 'Start visit' });
  expect(screen.queryByText(/^Service/)).toBeNull();
});
