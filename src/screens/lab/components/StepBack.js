import { useCallback } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

/** Drawn in place of a screen whose subject is gone. */
const StepBack = () => {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
};

export default StepBack;
