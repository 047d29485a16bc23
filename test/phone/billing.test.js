import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { kept } from '../../src/platform/phone/kept.js';
import { PAY, publishPayslip, uploadPdf } from '../support/billing.js';
import { company, launch, network, sees, seesHeading, signIn, tap, type } from './support/phone.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));

const storedText = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('an invoice is typed with its total in sight, and saved', async () => {
  const { api } = await signIn(company.finance);
  launch('invoices/new');
  const fields = { Client: 'Bolt', Description: 'Lamp', Quantity: '2', 'Unit price': '50', 'Tax (%)': '10' };
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await sees('€110.00');
  await tap('Add a line');
  await tap('Save the draft');
  await seesHeading(/^Invoice INV-/);
  expect((await api.get('/invoices', { q: 'Bolt' })).items).toMatchObject([{ total: '110.00' }]);
});

test("a payslip's PDF goes to the share sheet with no network, and leaves with its owner", async () => {
  const { admin, report } = company;
  const file = await uploadPdf(admin);
  const { id } = await publishPayslip(admin, report, { attachmentId: file.id });
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (from, to) => {
    await to.write(from);
    return to;
  });
  await signIn(report);
  await waitFor(() => expect(kept.ids()).toEqual([file.id]));
  await waitFor(async () => expect(await storedText()).toContain(PAY.net));

  network.down = true;
  launch(`payslips/${id}`);
  await tap('Open the PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [address] = shareAsync.mock.lastCall;
  expect(decodeURI(address)).toMatch(/Payslip 2027-01\.pdf$/);
  expect(await new File(address).text()).toContain(`/downloads/${file.id}`);

  network.down = false;
  launch('settings');
  await tap('Sign out');
  await waitFor(() => expect([kept.ids(), new File(address).exists]).toEqual([[], false]));
});
