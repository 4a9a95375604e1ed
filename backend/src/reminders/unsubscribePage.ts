export type PageState = 'asking' | 'off' | 'unknown';

const STYLE = `body{margin:0;padding:48px 16px;background:#F8FAFC;color:#0F172A;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main{box-sizing:border-box;max-width:440px;margin:auto;padding:24px;background:#FFF;border:1px solid #E2E8F0;border-radius:16px}
small{font-size:12px;font-weight:700;letter-spacing:.08em;text-transform:uppercase;color:#0077A5}
h1{margin:4px 0 12px;font-size:26px;line-height:1.2}
button,a{display:block;box-sizing:border-box;width:100%;margin-top:8px;padding:12px;border:0;border-radius:12px;
font:inherit;font-weight:600;text-align:center;text-decoration:none;color:#0077A5;cursor:pointer}
button{margin-top:24px;background:#0077A5;color:#FFF}`;

const CONTENT: Record<PageState, { title: string; body: string }> = {
  asking: {
    title: 'Turn off backup emails?',
    body: `<p>We email a reminder, a change or a cancellation only when it may not have reached your phone.
Without these emails you will hear only through the app.</p><p>Sign-in codes and security notices will still come.</p>
<form method="post"><button>Turn off these emails</button></form>`,
  },
  off: {
    title: 'Backup emails are off',
    body: '<p>You will hear of reminders and changes only through the app. You can turn the emails on again in Settings.</p>',
  },
  unknown: {
    title: 'This link does not work',
    body: '<p>It may be incomplete, or for an address that has since changed. You can turn emails off in Settings.</p>',
  },
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A page of its own, so it works at once in a mail app's browser, with no script and no sign-in. */
export function unsubscribePage(state: PageState, clubName: string): string {
  const { title, body } = CONTENT[state];
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="robots" content="noindex"><title>${title}</title><style>${STYLE}</style>
<main><small>${escapeHtml(clubName)}</small><h1>${title}</h1>${body}<a href="/settings/reminders">Open Settings</a></main>`;
}
