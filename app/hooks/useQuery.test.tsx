import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { memo, useEffect, useLayoutEffect, useState } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createTestData } from '../../test/helpers/testData';
import { ToastProvider } from '@/components/overlays/ToastProvider';
import { QueryView } from '@/components/ui/QueryView';
import { getCase, listCases } from '@/data/repositories/caseRepository';
import { createCase, renameCase } from '@/features/cases/caseActions';
import { AppContext } from './appContext';
import { createQueryClient, invalidateOnWrite } from './queryClient';
import { useAction } from './useAction';
import { useQuery, useQueryValue } from './useQuery';
import { useTask } from './useTask';

let data;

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
          <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <ToastProvider>{children}</ToastProvider>
          </SafeAreaInsetsContext>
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

test('a recycled memoized row reloads its current parameters on focus', async () => {
  const firstCase = await createCase(data, 'First');
  const secondCase = await createCase(data, 'Second');
  const focusListeners = new Set();
  let isFocused = true;
  const navigation = {
    isFocused: () => isFocused,
    addListener(_, listener) {
      focusListeners.add(listener);
      return () => focusListeners.delete(listener);
    },
  };
  const Row = memo(function Row({ caseId }) {
    return <Text>{useQueryValue(useQuery(getCase, caseId))?.name}</Text>;
  });
  function List() {
    const [caseId, setCaseId] = useState(firstCase.id);
    return (
      <NavigationContext value={navigation}>
        <Row caseId={caseId} />
        <Text onPress={() => setCaseId(secondCase.id)}>Recycle</Text>
      </NavigationContext>
    );
  }
  renderWithClient(<List />);
  fireEvent.press(screen.getByText('Recycle'));
  await screen.findByText('Second');
  isFocused = false;
  await act(() => renameCase(data, secondCase.id, 'Renamed'));

  isFocused = true;
  await act(async () => focusListeners.forEach((listener) => listener()));
  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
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

async function failFirstLoad() {
  const loadCases = jest.fn(listCases).mockRejectedValueOnce(new Error('Injected failure'));
  function CaseCountValue() {
    const query = useQuery(loadCases);
    return <Text onPress={query.retry}>{useQueryValue(query) ? 'Loaded' : 'Retry'}</Text>;
  }
  renderWithClient(<CaseCountValue />);
  return screen.findByRole('alert');
}

test('useQueryValue reports a failed load', async () => {
  expect(await failFirstLoad()).toHaveTextContent(/couldn’t be loaded/);
});

test('Retry removes the toast of a failed load', async () => {
  await failFirstLoad();
  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText('Loaded');
  expect(screen.queryByRole('alert')).toBeNull();
});

async function failLoadBesideErrorState({ isFocused }) {
  const loadCases = jest.fn().mockRejectedValue(new Error('Injected failure'));
  function CaseCountValue() {
    return <Text>{useQueryValue(useQuery(loadCases))?.length}</Text>;
  }
  renderWithClient(
    <>
      <NavigationContext value={{ isFocused: () => isFocused, addListener: () => () => {} }}>
        <CaseCount loadCases={loadCases} />
      </NavigationContext>
      <CaseCountValue />
    </>,
  );
  await screen.findByRole('button', { name: 'Retry' });
}

test('a failed load shows no toast over an error state', async () => {
  await failLoadBesideErrorState({ isFocused: true });
  expect(screen.queryByText(/^Part of this screen/)).toBeNull();
});

test('a failed load shows its toast if the error state is on an unfocused screen', async () => {
  await failLoadBesideErrorState({ isFocused: false });
  expect(screen.getByText(/^Part of this screen/)).toBeOnTheScreen();
});

test('a second attempt removes the toast of a failed action', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('Injected failure'));
  function ActionButton() {
    return <Text onPress={useAction(action)}>Run</Text>;
  }
  renderWithClient(<ActionButton />);
  await act(() => fireEvent.press(screen.getByText('Run')));
  await screen.findByRole('alert');
  await act(() => fireEvent.press(screen.getByText('Run')));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an action does not render its component again', async () => {
  let finishAction;
  const ActionButton = jest.fn(function ActionButton() {
    const runAction = useAction(() => new Promise((resolve) => (finishAction = resolve)));
    return <Text onPress={runAction}>Run</Text>;
  });
  renderWithClient(<ActionButton />);
  fireEvent.press(screen.getByText('Run'));
  await act(async () => finishAction());
  expect(ActionButton).toHaveBeenCalledTimes(1);
});
