export default function CheckInCard(): null {
  return null;
}
