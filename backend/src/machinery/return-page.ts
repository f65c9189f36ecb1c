const wording = {
  en: {
    done: ['Back to Fieldfare', 'You can close this page and choose a machine in the app.'],
    failed: ['Linking did not finish', 'Close this page and start again from the app.'],
  },
  es: {
    done: ['Vuelva a Fieldfare', 'Puede cerrar esta página y elegir una máquina en la aplicación.'],
    failed: ['La vinculación no terminó', 'Cierre esta página y empiece de nuevo desde la aplicación.'],
  },
  pt: {
    done: ['Volte ao Fieldfare', 'Você pode fechar esta página e escolher uma máquina no aplicativo.'],
    failed: ['A vinculação não foi concluída', 'Feche esta página e comece de novo pelo aplicativo.'],
  },
};

/** What the browser shows once the platform has finished with it. */
export function returnPage(done: boolean, acceptLanguage = '') {
  const language = (['es', 'pt'] as const).find((code) => acceptLanguage.toLowerCase().startsWith(code)) ?? 'en';
  const [title, text] = wording[language][done ? 'done' : 'failed'];
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<body style="margin:25vh 24px 0;font:17px/1.4 system-ui;text-align:center;color:#1C3D1C;background:#F8FBF8">
<main><h1>${title}</h1><p>${text}</p></main>`;
}
