function buildStory(heading: string, text: string): string {
  return `<tr><td style="padding:0 32px 24px">
    <h2 style="margin:0 0 6px;font-size:19px;color:#16324f">${heading}</h2>
    <p style="margin:0 0 8px;color:#3d4a57">${text}</p>
    <a href="https://paperweekly.example/stories" style="color:#b4531a">Read the story</a>
  </td></tr>`;
}

/** A fixed-width table layout with a remote image, a tracking pixel and a misleading link. */
export const NEWSLETTER_HTML = `<html><body style="margin:0">
<table width="100%" bgcolor="#f4efe6" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:16px">
<table width="600" bgcolor="#ffffff" cellpadding="0" cellspacing="0" style="font-family:Georgia,serif">
  <tr><td bgcolor="#16324f" style="padding:24px 32px;color:#ffffff;font-size:26px">Paper Weekly</td></tr>
  <tr><td style="padding:0 0 24px"><img src="https://paperweekly.example/mill.jpg" width="600" height="240" alt=""></td></tr>
  ${buildStory('Pulp prices ease for a third month', 'Nordic mills report fuller stocks, and printers expect lower quotes by spring.')}
  ${buildStory('What the new recycled label requires', 'From July a pack needs 70% post-consumer fibre to carry it.')}
  <tr><td style="padding:16px 32px;font-size:13px;color:#66717c;border-top:1px solid #e5ddcf">
    More at <a href="https://click.mailrelay.example/r/84" style="color:#66717c">www.paperweekly.example</a>
  </td></tr>
</table></td></tr></table>
<img src="https://click.mailrelay.example/o/84.gif" width="1" height="1">
</body></html>`;
