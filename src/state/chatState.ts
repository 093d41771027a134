export interface ChatState {
  isReplying: boolean;
}

export const INITIAL_CHAT_STATE: ChatState = { isReplying: false };
