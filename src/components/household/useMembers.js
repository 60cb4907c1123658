import { useTranslation } from 'react-i18next';
import { useCollection } from '../../hooks/useCollection';
import { members } from '../../storage/collections/household';

/** The household as `useCollection` gives it, and `nameOf(memberId)`. */
export const useMembers = () => {
  const { t } = useTranslation();
  const collection = useCollection(members);

  const nameOf = memberId => {
    if (memberId === null) {
      return t('household.me');
    }
    const member = collection.records.find(({ id }) => id === memberId);
    if (!member) {
      return t('household.unknown');
    }
    return member.isRemoved
      ? t('household.removedName', { name: member.name })
      : member.name;
  };

  return { ...collection, nameOf };
};
