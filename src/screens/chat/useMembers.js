import { LIMITS } from '@cadran/common/limits.js';
import { useList } from '../../hooks/useData.js';
import { chatApi } from '../../store/chatApi.js';

export const useMembers = (id) => useList(chatApi.conversationMembers, { id, limit: LIMITS.pageMax });
