import { LIMITS } from '@cadran/common/limits.js';
import { addEndpoints } from './api.js';

const member = (id) => `/members/${id}`;

export const membersApi = addEndpoints(['members'], ({ read, list, write }) => ({
  members: list('/members'),
  member: read(member),
  addMember: write('post', '/members'),
  changeMember: write('patch', member),
  inviteMembers: write('post', '/members/invitations'),
  giveFirstPasswords: write('post', '/members/first-passwords'),
  holdings: list((id) => `${member(id)}/holdings`),
  deactivateMember: write('post', (id) => `${member(id)}/deactivate`),
  reactivateMember: write('post', (id) => `${member(id)}/reactivate`),
}));

export const AWAITED = { active: true, hasSignedIn: false };

/** All the members that a filter finds, as the server has them now. */
export const everyMember =
  (filter) =>
  async (dispatch, getState, { account }) => {
    const { client } = account.current;
    const found = [];
    let cursor;
    do {
      const page = await client.request({
        url: '/members',
        params: { ...filter, limit: LIMITS.pageMax, cursor },
      });
      found.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return found;
  };
