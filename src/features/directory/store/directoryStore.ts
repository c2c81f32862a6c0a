import { create } from 'zustand';

import { registerUserStore } from '@/lib/userData';

import { NO_FILTERS, type DirectoryFilters } from '../filters';

interface DirectoryState {
  searchText: string;
  filters: DirectoryFilters;
}

export const useDirectoryStore = create<DirectoryState>(() => ({
  searchText: '',
  filters: NO_FILTERS,
}));
registerUserStore(useDirectoryStore);

export function setSearchText(searchText: string): void {
  useDirectoryStore.setState({ searchText });
}

export function setFilters(filters: DirectoryFilters): void {
  useDirectoryStore.setState({ filters });
}

export function clearSearchAndFilters(): void {
  useDirectoryStore.setState(useDirectoryStore.getInitialState());
}
