import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ReplyProgress {
  messageId: string;
  text: string;
}

/** The text of each conversation's latest reply as it streams, by conversation id. */
const initialState: Record<string, ReplyProgress> = {};

export const advisorStreamSlice = createSlice({
  name: 'advisorStream',
  initialState,
  reducers: {
    replyProgressed(state, { payload }: PayloadAction<ReplyProgress & { conversationId: string }>) {
      state[payload.conversationId] = { messageId: payload.messageId, text: payload.text };
    },
  },
  selectors: {
    selectStreamedText(state, conversationId: string, messageId: string) {
      const progress = state[conversationId];
      return progress?.messageId === messageId ? progress.text : '';
    },
  },
});

export const { replyProgressed } = advisorStreamSlice.actions;
export const { selectStreamedText } = advisorStreamSlice.selectors;
