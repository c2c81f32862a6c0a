export { DirectoryList } from './components/DirectoryList';
export { DirectoryMap } from './components/DirectoryMap';
export { QuickFilters } from './components/QuickFilters';
export { SearchBar } from './components/SearchBar';
