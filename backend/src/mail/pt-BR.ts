import { CODE_MINUTES, INVITATION_DAYS } from '../../../domain/account-input';
import type { Letters } from './letters';

const roles = {
  manager: 'gerente',
  consultant: 'consultor',
  precision: 'especialista em agricultura de precisão',
  grower: 'produtor',
  staff: 'funcionário',
};

const aboutCode = `Ele vale uma única vez, por ${CODE_MINUTES} minutos, no aparelho que o pediu. Não o passe a ninguém.`;
const notYou = 'Se não foi você, não precisa fazer nada.';

export const ptBR: Letters = {
  signUp: (code) => ({
    subject: 'Confirme seu e-mail no Fieldfare',
    body: `Digite este código para criar sua conta:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  reset: (code) => ({
    subject: 'Redefina sua senha do Fieldfare',
    body: `Digite este código para definir uma nova senha:\n\n${code}\n\n${aboutCode}\n\n${notYou}`,
  }),
  alreadyRegistered: {
    subject: 'Você já tem uma conta no Fieldfare',
    body: `Alguém pediu para criar uma conta com este endereço, que já tem uma. Entre, ou escolha "Esqueceu a senha?" na tela de entrada.\n\n${notYou}`,
  },
  notRegistered: {
    subject: 'Nenhuma conta do Fieldfare usa este endereço',
    body: `Alguém pediu para redefinir a senha deste endereço, que não tem conta. Tente seus outros endereços, ou escolha "Criar uma conta" na tela de entrada.\n\n${notYou}`,
  },
  passwordChanged: {
    subject: 'Sua senha do Fieldfare foi alterada',
    body: 'Sua senha foi alterada, e seus outros aparelhos foram desconectados.\n\nSe não foi você, escolha agora "Esqueceu a senha?" na tela de entrada.',
  },
  invitation({ kind, name, role, inviterName, email }, link) {
    const offers = {
      farm: `${inviterName} convidou você para a fazenda ${name} como ${role && roles[role]}.`,
      handOver: `${inviterName} preparou a fazenda ${name} para você. Você passa a ser o gerente, e ${inviterName} continua como consultor.`,
      organisation: `${inviterName} convidou você para ${name}, para compartilhar produtos e modelos com seus colegas.`,
    };
    return {
      subject: `${inviterName} convidou você para ${name} no Fieldfare`,
      body: `${offers[kind]}\n\nAceite aqui:\n${link}\n\nOu abra o aplicativo Fieldfare e entre ou crie uma conta com ${email}. O convite espera lá por ${INVITATION_DAYS} dias.`,
    };
  },
};
