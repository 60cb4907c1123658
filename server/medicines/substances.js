import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';

// Registers often put a whole ATC group where the ingredients should be.
const VAGUE =
  /combination|various|\bother|homeopathic|herbal|preparation|agents|drugs|products?\b|\b(incl|excl)|inhibitors?\b|diuretics|antiseptics|antibiotics|electrolytes|vitamins|solutions|(ics|ives|icals|ants)\b|^\W*$/i;

export const isVagueSubstance = substance => VAGUE.test(substance);

export const ingredientsOf = substance =>
  substance
    .split(/(?<!\d),|,(?! ?\d)|[;/+]|\band\b/i)
    .map(part => part.trim())
    .filter(Boolean);

// These ride along with a substance without changing what it is: loperamide hydrochloride is loperamide.
const CARRIER =
  /^((di)?hydrochloride|hcl|(mono|di|tri|hemi)hydrate|anhydrous|bes[iy]late)$/;

/** Each ingredient's sound, in the register's order. Empty when the register names none for sure. */
export const ingredientKeys = substance =>
  isVagueSubstance(substance)
    ? []
    : ingredientsOf(substance).map(ingredient =>
        wordsOf(ingredient)
          .filter(word => !CARRIER.test(word))
          .map(soundOf)
          .sort()
          .join(' '),
      );
