export function CheckInScreen(): null {
  return null;
}
