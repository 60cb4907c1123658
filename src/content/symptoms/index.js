import groups from './groups.json';
import substances from './substances.json';

const PAGES = [
  require('./coldAndFlu.json'),
  require('./cough.json'),
  require('./soreThroat.json'),
  require('./runnyNose.json'),
  require('./fever.json'),
  require('./pain.json'),
];

/** A substance's `atc` keeps its search to the page's purpose: benzydamine is also sold as a vaginal wash. */
export const symptomPagesIn = language =>
  PAGES.map(page => ({
    slug: page.slug,
    icon: page.icon,
    ...page[language],
    groups: page.groups.map(key => ({
      ...groups[key][language],
      substances: groups[key].substances.map(name => ({
        name: substances[name][language] ?? name,
        atc: substances[name].atc,
      })),
    })),
  }));
