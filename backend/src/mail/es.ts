import { CODE_MINUTES, INVITATION_DAYS } from '../../../domain/account-input';
import type { Letters } from './letters';

const roles = {
  manager: 'administrador',
  consultant: 'asesor',
  precision: 'especialista en agricultura de precisión',
  grower: 'productor',
  staff: 'personal',
};

const aboutCode = `Sirve una sola vez, durante ${CODE_MINUTES} minutos, en el dispositivo que lo pidió. No se lo dé a nadie.`;
const notYou = 'Si no fue usted, no tiene que hacer nada.';

export const es: Letters = {
  signUp: (code) => ({
    subject: 'Confirme su correo para Fieldfare',
    body: `Escriba este código para crear su cuenta:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  reset: (code) => ({
    subject: 'Restablezca su contraseña de Fieldfare',
    body: `Escriba este código para elegir una contraseña nueva:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  alreadyRegistered: {
    subject: 'Ya tiene una cuenta de Fieldfare',
    body: `Alguien pidió crear una cuenta con esta dirección, que ya tiene una. Inicie sesión, o elija «¿Olvidó su contraseña?» en la pantalla de inicio.\n\n${notYou}`,
  },
  notRegistered: {
    subject: 'Ninguna cuenta de Fieldfare usa esta dirección',
    body: `Alguien pidió restablecer la contraseña de esta dirección, que no tiene cuenta. Pruebe con sus otras direcciones, o elija «Crear una cuenta» en la pantalla de inicio.\n\n${notYou}`,
  },
  passwordChanged: {
    subject: 'Se cambió su contraseña de Fieldfare',
    body: 'Se cambió su contraseña y se cerró la sesión en sus otros dispositivos.\n\nSi no fue usted, elija ahora «¿Olvidó su contraseña?» en la pantalla de inicio.',
  },
  invitation({ kind, name, role, inviterName, email }, link) {
    const offers = {
      farm: `${inviterName} le invita a la finca ${name} como ${role && roles[role]}.`,
      handOver: `${inviterName} preparó la finca ${name} para usted. Usted pasa a administrarla, y ${inviterName} sigue como asesor.`,
      organisation: `${inviterName} le invita a ${name}, para compartir productos y plantillas con sus colegas.`,
    };
    return {
      subject: `${inviterName} le invita a ${name} en Fieldfare`,
      body: `${offers[kind]}\n\nAcepte aquí:\n${link}\n\nO abra la aplicación Fieldfare e inicie sesión o cree una cuenta con ${email}. La invitación le espera allí durante ${INVITATION_DAYS} días.`,
    };
  },
};
