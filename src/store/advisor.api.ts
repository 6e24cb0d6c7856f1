import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { buildAdvisorContext } from '@/services/advisor/advisorContext.service';
import { applyCard, setCardDismissed } from '@/services/advisor/card.service';
import { retryReply, sendMessage } from '@/services/advisor/chat.service';
import {
  deleteConversation,
  getConversation,
  listConversations,
  renameConversation,
} from '@/services/advisor/conversation.service';
import {
  deleteMemoryItem,
  listMemoryItems,
  restoreMemoryItem,
  saveMemoryItem,
} from '@/services/advisor/memory.service';
import { stopReply } from '@/services/advisor/runningReplies';
import type { ReplyObserver } from '@/services/advisor/startReply';
import type { ServiceContext } from '@/services/context';

import { replyProgressed } from './advisorStream.slice';
import { api, callService, RECORD_TAGS } from './api';

/** `callService` for a service that starts a reply, whose progress then goes to the store. */
function callReplyService<Result, Argument>(
  service: (context: ServiceContext, argument: Argument, observer: ReplyObserver) => Result,
) {
  return (argument: Argument, queryApi: BaseQueryApi) => {
    const observer: ReplyObserver = {
      onText: (progress) => queryApi.dispatch(replyProgressed(progress)),
      onSettled: () => queryApi.dispatch(api.util.invalidateTags(['Conversation', 'Memory'])),
    };
    return callService((context) => service(context, argument, observer))(undefined, queryApi);
  };
}

export const advisorApi = api.injectEndpoints({
  endpoints: (build) => ({
    listConversations: build.query({
      queryFn: callService(listConversations),
      providesTags: ['Conversation'],
    }),
    getConversation: build.query({
      queryFn: callService(getConversation),
      providesTags: ['Conversation', 'Memory', 'Compound', 'Schedule', 'DoseLog', 'Clock'],
    }),
    getAdvisorContext: build.query({
      queryFn: callService(buildAdvisorContext),
      providesTags: [...RECORD_TAGS, 'Preferences', 'Clock'],
      keepUnusedDataFor: 0,
    }),
    sendMessage: build.mutation({
      queryFn: callReplyService(sendMessage),
      invalidatesTags: ['Conversation'],
    }),
    retryReply: build.mutation({
      queryFn: callReplyService(retryReply),
      invalidatesTags: ['Conversation'],
    }),
    stopReply: build.mutation({ queryFn: callService(stopReply) }),
    renameConversation: build.mutation({
      queryFn: callService(renameConversation),
      invalidatesTags: ['Conversation'],
    }),
    deleteConversation: build.mutation({
      queryFn: callService(deleteConversation),
      invalidatesTags: ['Conversation'],
    }),
    applyCard: build.mutation({
      queryFn: callService(applyCard),
      invalidatesTags: ['Conversation', 'Compound', 'Schedule'],
    }),
    setCardDismissed: build.mutation({
      queryFn: callService(setCardDismissed),
      invalidatesTags: ['Conversation'],
    }),
    listMemoryItems: build.query({
      queryFn: callService(listMemoryItems),
      providesTags: ['Memory'],
    }),
    saveMemoryItem: build.mutation({
      queryFn: callService(saveMemoryItem),
      invalidatesTags: ['Memory'],
    }),
    deleteMemoryItem: build.mutation({
      queryFn: callService(deleteMemoryItem),
      invalidatesTags: ['Memory'],
    }),
    restoreMemoryItem: build.mutation({
      queryFn: callService(restoreMemoryItem),
      invalidatesTags: ['Memory'],
    }),
  }),
});

export const {
  useListConversationsQuery,
  useGetConversationQuery,
  useGetAdvisorContextQuery,
  useSendMessageMutation,
  useRetryReplyMutation,
  useStopReplyMutation,
  useRenameConversationMutation,
  useDeleteConversationMutation,
  useApplyCardMutation,
  useSetCardDismissedMutation,
  useListMemoryItemsQuery,
  useSaveMemoryItemMutation,
  useDeleteMemoryItemMutation,
  useRestoreMemoryItemMutation,
} = advisorApi;
