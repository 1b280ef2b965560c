import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { createTestData } from '../../test/helpers/testData';
import { QueryView } from '@/components/ui/QueryView';
import { listCases } from '@/data/repositories/caseRepository';
import { ThemeProvider } from '@/design/theme';
import { createCase } from '@/features/cases/caseActions';
import { AppContext } from './appContext';
import { createQueryClient, invalidateOnWrite } from './queryClient';
import { useQuery, useQueryValue } from './useQuery';
import { useTask } from './useTask';
import { ToastContext } from './useToast';

let data;
const showError = jest.fn();

beforeEach(async () => {
  data = await createTestData();
});

function CaseCount({ loadCases }) {
  return (
    <QueryView query={useQuery(loadCases)}>
      {(cases) => <Text>{cases.length} cases</Text>}
    </QueryView>
  );
}

function renderWithClient(children) {
  const queryClient = createQueryClient();
  function Providers() {
    useEffect(() => invalidateOnWrite(queryClient, data.database), []);
    return (
      <QueryClientProvider client={queryClient}>
        <AppContext value={{ data }}>
          <ToastContext value={{ showError }}>
            <ThemeProvider preference="light">{children}</ThemeProvider>
          </ToastContext>
        </AppContext>
      </QueryClientProvider>
    );
  }
  render(<Providers />);
}

async function failReload() {
  const loadCases = jest.fn(listCases);
  renderWithClient(<CaseCount loadCases={loadCases} />);
  await screen.findByText('0 cases');
  loadCases.mockRejectedValueOnce(new Error('Injected failure'));
  await act(() => createCase(data, 'Smith v. Acme'));
}

test('a write during the first load discards the outdated result', async () => {
  let finishFirstLoad;
  const loadCases = jest.fn(listCases).mockImplementationOnce(async (sql) => {
    const cases = await listCases(sql);
    await new Promise((resolve) => (finishFirstLoad = resolve));
    return cases;
  });
  renderWithClient(<CaseCount loadCases={loadCases} />);
  await act(() => createCase(data, 'Smith v. Acme'));
  await act(async () => finishFirstLoad());
  expect(await screen.findByText('1 cases')).toBeOnTheScreen();
});

test('a failed reload is shown above the previous value', async () => {
  await failReload();
  expect(await screen.findByRole('alert')).toHaveTextContent(/may be out of date/);
  expect(screen.getByText('0 cases')).toBeOnTheScreen();
});

test('Retry repeats a failed reload', async () => {
  await failReload();
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('1 cases')).toBeOnTheScreen();
});

test('a task runs once if its query is garbage-collected before the component mounts', async () => {
  const runTask = jest.fn(async () => 'Finished');
  function TaskResult() {
    const task = useTask('key', runTask);
    const queryClient = useQueryClient();
    useLayoutEffect(() => queryClient.clear(), [queryClient]);
    return <Text>{task.value}</Text>;
  }
  renderWithClient(<TaskResult />);
  await screen.findByText('Finished');
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('useQueryValue reports a failed load', async () => {
  const error = new Error('Injected failure');
  function FailingValue() {
    return useQueryValue(useQuery(() => Promise.reject(error)));
  }
  renderWithClient(<FailingValue />);
  await act(async () => undefined);
  expect(showError).toHaveBeenCalledWith(error, expect.stringContaining('couldn’t be loaded'));
});
