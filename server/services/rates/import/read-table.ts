import type { TableReport } from '../../../interfaces/rate-import';
import type { Member } from './archive';
import { TableReader, type RowHandler } from './table-reader';

export async function readTable<Column extends string>(
  member: Member,
  columns: readonly Column[],
  handler: RowHandler<Column>,
  onBytes?: (bytes: number) => void,
): Promise<TableReport> {
  const reader = new TableReader(member.name, columns, handler);
  await member.read((chunk) => {
    reader.write(chunk);
    onBytes?.(chunk.length);
  });
  return reader.end();
}
