import { act, screen, waitFor } from '@testing-library/react-native';

import { getCodes } from '../../../dev/fakeBackend/routes/account';
import { loseResponses } from '../../../dev/testing/lostResponse';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { issueRecoveryCode } from '../../api/account';

async function openMoreRow(testPhone: TestPhone, name: RegExp) {
  renderApp(testPhone);
  await press('More', 'tab');
  await press(name);
}

describe('transfer code', () => {
  async function issueCode(testPhone: TestPhone) {
    await openMoreRow(testPhone, /^Issue transfer code/);
    await press('Issue transfer code');
  }

  test('is shown with its expiry', async () => {
    await issueCode(await createRegisteredPhone());
    expect(await screen.findByText(/^Valid until 16 January, 12:0\d$/)).toBeOnTheScreen();
  });

  test('is issued only after the latest steps are sent', async () => {
    const testPhone = await createRegisteredPhone();
    await openMoreRow(testPhone, /^Issue transfer code/);
    testPhone.phone.setState({ healthSamples: [{ time: startTime, steps: 4200 }] });
    await press('Issue transfer code');
    await screen.findByText('Your transfer code');
    expect(testPhone.backend.requestLog.join()).toMatch(/PUT \/activity.*POST \/transfer\/issue/);
  });

  test('is replaced by an explanation once it has expired', async () => {
    const testPhone = await createRegisteredPhone();
    await issueCode(testPhone);
    await screen.findByText('Your transfer code');
    testPhone.setTime('2027-01-16T12:30:00+09:00');
    await act(() => testPhone.getAccount().push.catchUp());
    expect(await screen.findByText('Your code has expired')).toBeOnTheScreen();
  });

  test('warns about a walk that has not been saved', async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.getAccount().walkRecorder.start({ id: 'walk', mall: null, strideM: 0.75 });
    await openMoreRow(testPhone, /^Issue transfer code/);
    await press(/^A walk has not been saved/);
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('leads to the steps that are still waiting to be sent', async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.backend.intercept((request, response, respond) =>
      request.method === 'PUT' ? response.destroy() : respond(),
    );
    testPhone.phone.setState({ healthSamples: [{ time: startTime, steps: 4200 }] });
    await issueCode(testPhone);
    await press(/not been sent/);
    expect(await screen.findByText(/^It is waiting to be sent/)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.phone.setState({ isOnline: false });
    await issueCode(testPhone);
    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  });
});

describe('recovery code', () => {
  test('is replaced only after a confirmation', async () => {
    const testPhone = await createRegisteredPhone();
    const { code } = await issueRecoveryCode(testPhone.getAccount().api);
    await openMoreRow(testPhone, /^Recovery code/);
    await press('Create a new code');
    await screen.findByText('The code you have now will stop working.');
    expect(getCodes(testPhone.getResident()).get('recovery')?.value).toBe(code);
  });

  test('warns that a request with a lost response may have cancelled the earlier code', async () => {
    const testPhone = await createRegisteredPhone();
    loseResponses(testPhone.backend, 'POST /recovery-code');
    await openMoreRow(testPhone, /^Recovery code/);
    await press('Create recovery code');
    expect(await screen.findByText(/^Any earlier code may have stopped working/)).toBeOnTheScreen();
  });

  test('is no longer suggested on Home once it exists', async () => {
    renderApp(await createRegisteredPhone());
    await press('Set up recovery');
    await press('Create recovery code');
    await press('I have written it down');
    await waitFor(() => expect(screen.queryByText('Keep your points safe')).toBeNull());
  });

  test('is not suggested again after a refusal and a restart', async () => {
    const testPhone = await createRegisteredPhone();
    renderApp(testPhone);
    await press('No thanks');
    screen.unmount();
    await testPhone.restart();
    renderApp(testPhone);
    await screen.findByRole('button', { name: /^0 points/ });
    await waitFor(() => expect(testPhone.getAccount().queryClient.isFetching()).toBe(0));
    expect(screen.queryByText('Keep your points safe')).toBeNull();
  });
});
