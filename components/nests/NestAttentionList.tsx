export function NestAttentionList(): null {
  return null;
}
