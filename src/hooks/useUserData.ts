import { listUsageCounters } from '../db/usageRepository';
import { deleteAllData } from '../services/deleteAllData';
import { USER_DATA_SCOPES, useDataAction, useDataQuery } from './useData';

export function useUsageCounters() {
  return useDataQuery(['device', 'usage'], ({ userDatabase }) => listUsageCounters(userDatabase));
}

export function useDeleteAllData() {
  return useDataAction([...USER_DATA_SCOPES, 'device'], deleteAllData);
}
