const GROUPS = /^(.{1,3})(.{1,3})?(.{1,3})?(.+)?$/su;

/** `IOE0912345678` as `IOE`, `091`, `234`, `5678`, which is easier to compare with the notice. */
export function receiptGroups(receipt: string): string[] {
  return GROUPS.exec(receipt)?.slice(1).filter(Boolean) ?? [];
}
