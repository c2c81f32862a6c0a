export { useAccountToggle } from './hooks/useAccountToggle';
export { useUpdateAccount } from './hooks/useUpdateAccount';
