import type { IconName } from './Icon';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface MenuAction extends Action {
  icon: IconName;
  description?: string;
  destructive?: boolean;
}
