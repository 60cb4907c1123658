import { useMemo, useState } from 'react';
import { memberIdsToOffer } from '@neven/domain/household';
import { useMembers } from './useMembers';

export const EVERYONE = '*';

/** The state of a MemberFilter, and the chosen person's `records`. */
export const useMemberFilter = (records, { offersEveryone = false } = {}) => {
  const memberIds = memberIdsToOffer(
    useMembers().records,
    records.map(({ memberId }) => memberId),
  );
  const choices = offersEveryone ? [EVERYONE, ...memberIds] : memberIds;
  const [wanted, select] = useState();
  const selected = choices.includes(wanted) ? wanted : choices[0];

  return {
    choices: memberIds.length > 1 ? choices : [],
    selected,
    select,
    records: useMemo(
      () =>
        selected === EVERYONE
          ? records
          : records.filter(({ memberId }) => memberId === selected),
      [records, selected],
    ),
  };
};
