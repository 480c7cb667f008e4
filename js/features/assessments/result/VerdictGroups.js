import {Fragment} from 'react';
import {SectionTitle} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {groupByVerdict} from './stepResults';

/** The steps of a result under their groups' headings. `renderStep` returns a keyed element. */
export function VerdictGroups({stepResults, renderStep}) {
  const {getText} = useLocale();
  return groupByVerdict(stepResults).map(({titleKey, items}) => (
    <Fragment key={titleKey}>
      <SectionTitle>{`${getText(titleKey)} · ${items.length}`}</SectionTitle>
      {items.map(renderStep)}
    </Fragment>
  ));
}
