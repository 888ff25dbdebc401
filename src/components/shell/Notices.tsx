/** @deprecated `NoticeBar` shows the notices. */
export default function Notices(): null {
  return null;
}
