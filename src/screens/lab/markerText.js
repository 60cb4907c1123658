import { describeMarker } from '@neven/domain/lab/lookup';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../../utils/format';

const SIGNS = { '<=': '≤', '>=': '≥' };
const CONVERTED_DIGITS = 4;

/** `10^9/L` as `×10⁹/L`, which can't run into the number before it. */
const unitOf = ({ unit }) =>
  unit.replace(
    /^10\^(\d+)/,
    (_, power) => `×10${power.replace(/\d/g, digit => '⁰¹²³⁴⁵⁶⁷⁸⁹'[digit])}`,
  );

/** A marker's parts in words, with as many decimals as were printed or typed. */
export const createMarkerText = weakMapMemoize(language => {
  const format = createFormat(language);

  const figure = (marker, field) => {
    if (marker[field] === null) {
      return '';
    }
    const value = marker.isConverted
      ? Number(marker[field].toPrecision(CONVERTED_DIGITS))
      : marker[field];
    const decimals = marker.decimals[field] ?? 0;
    return format.number(
      value,
      Number(value.toFixed(decimals)) === value ? decimals : undefined,
    );
  };

  const result = marker =>
    marker.value === null
      ? (marker.valueText ?? '')
      : (SIGNS[marker.comparator] ?? marker.comparator ?? '') +
        figure(marker, 'value');

  return {
    figure,
    result,
    resultWithUnit: marker =>
      `${result(marker) || '?'} ${unitOf(marker)}`.trim(),
    unit: unitOf,
    name: marker => describeMarker(marker.code, language)?.name ?? marker.name,
    explanation: marker =>
      describeMarker(marker.code, language)?.explanation ?? marker.explanation,
    range: marker => {
      const [low, high] = [figure(marker, 'refLow'), figure(marker, 'refHigh')];
      if (low && high) {
        return `${low} – ${high}`;
      }
      return (
        (high && `<${high}`) || (low && `>${low}`) || (marker.refText ?? '')
      );
    },
  };
});

export const useMarkerText = () =>
  createMarkerText(useTranslation().i18n.language);

export const isOutOfRange = ({ flag }) => flag === 'low' || flag === 'high';
