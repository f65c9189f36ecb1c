import type { Role } from '../../domain/permissions';
import type { Stops } from './tour';

const [map, jobs, library, messages, more] = ['map', 'jobs', 'library', 'messages', 'more'].map(
  (tab) => `common.tabs.${tab}`,
);
const rust = [jobs, /Stripe rust protection/];
const nitrogen = [jobs, /Variable rate nitrogen/];
/** The field that an earlier stop chose on the map. */
const field = [map, 'map.details'];
const settings = [more, 'account.settings.title'];
const documents = [library, 'library.sections.documents'];

export const signedOut: Stops = {
  SignIn: [],
  SignUp: ['account.signUp.title'],
  ResetPassword: ['account.reset.link'],
};

export const emptyFarm: Stops = {
  'Jobs empty': [jobs],
  'Library empty': documents,
  'Thread empty': [messages, /Everyone/],
  'Notifications empty': ['notifications.title'],
  'Templates empty': [more, 'catalogue.templates'],
  'Assets empty': [more, 'farm.asset.title'],
  'Economics empty': [more, 'economics.title'],
  'SprayRegister empty': [more, 'audit.reports', 'audit.register.open'],
};

/** Each role's way through the demo farm. */
export const walks: { role: Role; width: number; height: number; language: string; stops: Stops }[] = [
  {
    role: 'consultant',
    width: 390,
    height: 844,
    language: 'en',
    stops: {
      Map: [],
      PinEditor: ['map.newPin'],
      MapField: ['map.mapField'],
      DrawField: ['map.mapField', 'fields.draw.title'],
      ImportFields: ['map.mapField', 'fields.import.title'],
      'Map layers': ['map.layers'],
      'Map ranking': ['map.raiseSheet'],
      'Map field': [/^Top Hill/],
      FieldDetail: field,
      FieldEditor: [...field, 'common.edit'],
      LayerDetail: [...field, /harvest 2/],
      Jobs: [jobs],
      JobDetail: rust,
      'JobDetail menu': [...rust, 'jobs.actions.more'],
      JobEditor: [jobs, 'jobs.new'],
      'JobEditor fields': [jobs, 'jobs.new', 'jobs.chooseFields'],
      'JobEditor products': [jobs, 'jobs.new', /^Add a product/],
      Templates: [more, 'catalogue.templates'],
      TemplateEditor: [more, 'catalogue.templates', /Summer fallow/],
      Overview: [more, 'farm.overview.title'],
      Farms: ['common.switchFarm'],
      'Farms map': ['common.switchFarm', 'account.picker.views.map'],
      'Farms work': ['common.switchFarm', 'account.picker.views.work'],
    },
  },
  {
    role: 'staff',
    width: 360,
    height: 640,
    language: 'pt-BR',
    stops: {
      Map: [],
      Jobs: [jobs],
      JobDetail: rust,
      TankMix: [...rust, 'jobs.tankMix'],
      RecordActual: [...rust, 'jobs.convert'],
      ControllerFile: [...nitrogen, / nitrogen/],
      Library: [library],
      ProductSheet: [library, /^Bula d/],
      Messages: [messages],
      Thread: [messages, /Todos/],
      Notifications: [/^Notificações/],
      More: [more],
      Settings: settings,
    },
  },
  {
    role: 'grower',
    width: 360,
    height: 740,
    language: 'es',
    stops: {
      Map: [],
      'JobDetail recommendation': [jobs, /Aphids in canola/],
      'Library documents': documents,
      Document: [...documents, /Sprayer calibration/],
      DocumentEditor: [...documents, 'library.documents.add'],
      Economics: [more, 'economics.title'],
      FieldBudget: [more, 'economics.title', /^Lotes/, /Creek Flat/],
      Products: [more, 'catalogue.products'],
      ProductEditor: [more, 'catalogue.products', 'catalogue.product.new'],
      ImportProducts: [more, 'catalogue.products', /^Importar/],
      Reports: [more, 'audit.reports'],
      SprayRegister: [more, 'audit.reports', 'audit.register.open'],
    },
  },
  {
    role: 'precision',
    width: 820,
    height: 1180,
    language: 'en',
    stops: {
      PinDetail: [/^Washout/],
      Map: [/^Top Hill/],
      'LayerDetail samples': [...field, /Topsoil/],
      ImportLayer: [...field, 'layers.import'],
      JobDetail: nitrogen,
      MakePrescription: [...nitrogen, 'precision.make'],
      AttachControllerFile: [...nitrogen, 'precision.attach'],
      'ControllerFile export': [...nitrogen, / nitrogen/, 'precision.export'],
    },
  },
  {
    role: 'manager',
    width: 1280,
    height: 800,
    language: 'en',
    stops: {
      Map: [],
      Jobs: [jobs],
      Members: [more, 'farm.members.title'],
      Seasons: [more, 'farm.season.title'],
      Operators: [more, 'farm.operator.title'],
      Assets: [more, 'farm.asset.title'],
      FarmDetails: [more, 'farm.details'],
      EditFarm: [more, 'farm.details', 'farm.edit'],
      Organisation: [...settings, /^Organisation/],
      KeptFarms: [...settings, /^Farms/],
      NewFarm: ['common.switchFarm', 'farm.new'],
    },
  },
];
