import { useState } from 'react';
import { memberFormSchema } from '@neven/domain/household';
import { nanoid } from 'nanoid/non-secure';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { sliceOf } from '../../redux/collectionSlice';
import { members } from '../../storage/collections/household';
import NameDialog from '../modals/NameDialog';
import { useMembers } from './useMembers';

/** Renames `member`, or adds a person when there is none. `onSaved` gets the id. */
const MemberNameDialog = ({ member, onSaved, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [id] = useState(() => member?.id ?? nanoid());
  const takenNames = useMembers()
    .records.filter(other => other.id !== id && !other.isRemoved)
    .map(({ name }) => name);

  const save = name =>
    dispatch(
      sliceOf(members).save({
        id,
        name,
        isRemoved: false,
        updatedAt: new Date().toISOString(),
      }),
    ).then(() => onSaved?.(id));

  return (
    <NameDialog
      title={
        member
          ? t(member.isRemoved ? 'household.bringBack' : 'household.rename')
          : t('household.add')
      }
      label={t('household.name')}
      hint={t('household.staysHere')}
      autoCapitalize="words"
      schema={memberFormSchema([t('household.me'), ...takenNames])}
      initialName={member?.name}
      onSave={save}
      onClose={onClose}
    />
  );
};

export default MemberNameDialog;
