export function TryoutListScreen(): null {
  return null;
}
