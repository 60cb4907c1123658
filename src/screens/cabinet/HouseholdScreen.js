import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionButton from '../../components/ActionButton';
import GlyphButton from '../../components/GlyphButton';
import MemberNameDialog from '../../components/household/MemberNameDialog';
import { useMembers } from '../../components/household/useMembers';
import ListRow from '../../components/ListRow';
import QuestionDialog from '../../components/modals/QuestionDialog';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import { reportingFailure, showToast } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import UnreadScreen from '../../components/UnreadScreen';
import { removeMember } from '../../redux/slices/householdSlice';

const HouseholdScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const household = useMembers();
  const [naming, setNaming] = useState(null);
  const [leaving, setLeaving] = useState(null);

  if (household.status !== 'ready') {
    return <UnreadScreen title={t('household.title')} collection={household} />;
  }

  const remove = async () => {
    setLeaving(null);
    if (await reportingFailure(dispatch(removeMember(leaving)))) {
      showToast(t('household.removed', { name: leaving.name }));
    }
  };

  return (
    <ScreenFrame
      scrolls
      title={t('household.title')}
      footer={
        <ActionButton
          icon="plus"
          title={t('household.add')}
          onPress={() => setNaming({})}
        />
      }
    >
      <Typography kind="detail">{t('household.about')}</Typography>
      <RowGroup>
        <ListRow icon="account" title={t('household.me')} />
        {household.records.map(member => (
          <ListRow
            key={member.id}
            icon={member.isRemoved ? 'archive-outline' : 'account-outline'}
            title={household.nameOf(member.id)}
          >
            <GlyphButton
              icon={member.isRemoved ? 'restore' : 'pencil-outline'}
              label={t(
                member.isRemoved
                  ? 'household.bringBackOf'
                  : 'household.renameOf',
                { name: member.name },
              )}
              onPress={() => setNaming({ member })}
            />
            {!member.isRemoved && (
              <GlyphButton
                icon="account-remove-outline"
                label={t('household.removeOf', { name: member.name })}
                onPress={() => setLeaving(member)}
              />
            )}
          </ListRow>
        ))}
      </RowGroup>
      {naming && (
        <MemberNameDialog
          member={naming.member}
          onClose={() => setNaming(null)}
        />
      )}
      {leaving && (
        <QuestionDialog
          isOpen
          title={t('household.removeTitle', { name: leaving.name })}
          text={t('household.removeText')}
          confirm={{
            title: t('household.remove'),
            look: 'destructive',
            onPress: remove,
          }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default HouseholdScreen;
