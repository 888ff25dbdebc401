export default function PaywallScreen(): null {
  return null;
}
