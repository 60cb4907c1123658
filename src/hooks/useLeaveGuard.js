import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Asks before a changed form is left. Draw `<QuestionDialog {...question} />`, and once the
 * form is saved, call `allowLeaving()` before navigating away.
 */
export const useLeaveGuard = hasChanges => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isAllowed.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
    question: {
      isOpen: heldAction !== null,
      title: t('common.leave.title'),
      text: t('common.leave.text'),
      confirm: {
        title: t('common.leave.discard'),
        look: 'destructive',
        onPress: () => {
          setHeldAction(null);
          navigation.dispatch(heldAction);
        },
      },
      cancelTitle: t('common.leave.stay'),
      onCancel: () => setHeldAction(null),
    },
  };
};
