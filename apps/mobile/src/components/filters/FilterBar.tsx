import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchBox } from '@/components/ui/SearchBox';

interface Props {
  search: ComponentProps<typeof SearchBox>;
  /** A filter without a label is not in use. */
  filters: { label: string | false | null | undefined; onRemove: () => void }[];
  renderSheet: (close: () => void) => ReactNode;
  /** Goes between the box and the filters in use. */
  children?: ReactNode;
}

/** A search box, the button that opens a sheet of filters, and a removable chip for each one in use. */
export function FilterBar({ search, filters, renderSheet, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const inUse = filters.flatMap(({ label, onRemove }) => (label ? [{ label, onRemove }] : []));
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column grow>
          <SearchBox {...search} />
        </Column>
        <IconButton icon="options-outline" label={t('filters')} onPress={() => setOpen(true)} />
      </Row>
      {children}
      {inUse.length > 0 && (
        <ChipRow>
          {inUse.map((chip, at) => (
            <Chip key={`${at}:${chip.label}`} {...chip} />
          ))}
        </ChipRow>
      )}
      {open && renderSheet(() => setOpen(false))}
    </Column>
  );
}
