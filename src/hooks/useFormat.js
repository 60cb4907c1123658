import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/format';

const formatFor = weakMapMemoize(createFormat);

/** Numbers, prices, dates and medicines, written for the current language. */
export const useFormat = () => formatFor(useTranslation().i18n.language);
