import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { Toggle } from '../../components/common/Toggle.js';
import { PAPER_SIZES } from '../../services/extras/documents/documentShell.js';

const CONTENT_ICONS = { photos: 'image-outline', maintenance: 'wrench-outline', notes: 'note-text-outline' };

export function ReportContentOptions({ contents, onChange }) {
  const { t } = useTranslation('extras');
  return (
    <RowCard>
      {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`contents.${name}`)}
          trailing={
            <Toggle
              label={t(`contents.${name}`)}
              value={contents[name]}
              onChange={(isIncluded) => onChange({ ...contents, [name]: isIncluded })}
            />
          }
        />
      ))}
    </RowCard>
  );
}

export function PaperSizeOptions({ paperSize, onChange }) {
  const { t } = useTranslation('extras');
  const options = Object.keys(PAPER_SIZES).map((value) => ({ value, label: t(`paper.${value}`) }));
  return (
    <SegmentedControl label={t('paper.label')} options={options} value={paperSize} onChange={onChange} />
  );
}
