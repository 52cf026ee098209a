import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient, useDataAction, useDataQuery } from '../useData';
import { RuntimeContext } from '../useRuntime';

function createWrapper() {
  const queryClient = createQueryClient();
  return ({ children }) => (
    <RuntimeContext value={{}}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

test('a write during the first read of a query shows in its result', async () => {
  let storedCount = 0;
  let resumeReads;
  const readDelay = new Promise(resolve => (resumeReads = resolve));
  async function readCount() {
    const count = storedCount;
    await readDelay;
    return count;
  }
  const { result } = renderHook(
    () => ({
      count: useDataQuery(['catches', 'count'], readCount).data,
      increment: useDataAction(['catches'], async () => storedCount++),
    }),
    { wrapper: createWrapper() },
  );

  await act(async () => result.current.increment.run(undefined, { onSuccess: resumeReads }));

  await waitFor(() => expect(result.current.count).toBe(1));
});
