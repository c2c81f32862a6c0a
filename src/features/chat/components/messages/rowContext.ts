import type { Message, MessageSummary } from '../../types';

export interface ImageSelection {
  urls: string[];
  index: number;
}

/** What all rows of a chat share. It must keep its identity, or every row renders again. */
export interface RowContext {
  isGroup: boolean;
  isAvailable: boolean;
  onForward: (message: Message) => void;
  onImagePress: (selection: ImageSelection) => void;
  onQuotePress: (original: MessageSummary) => void;
  onUserPress: (userId: string) => void;
}
