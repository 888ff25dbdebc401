export default function SubscriptionSettings(): null {
  return null;
}
