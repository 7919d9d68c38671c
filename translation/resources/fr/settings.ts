import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  language: 'Langue',
  homeRegion: {
    title: 'Région habituelle',
    none: 'Aucune région',
    hint: 'Les espèces qui y sont les plus communes apparaissent en premier.',
  },
  sections: {
    account: 'Compte',
    app: 'Application',
  },
  roles: {
    citizen: 'Observateur citoyen',
    scientist_pending: 'Observateur citoyen',
    scientist: 'Scientifique validé',
    admin: 'Administrateur du projet',
  },
  scientistRequest: {
    ask: 'Demander l’accès scientifique',
    hint: 'Pour noter les excavations de nids',
    pending: 'Demande d’accès scientifique en attente',
    rejected:
      'Votre dernière demande a été refusée. Vous pouvez en envoyer une autre.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message_zero:
      'Vos observations restent sur ce téléphone, masquées jusqu’à votre prochaine connexion.',
    message_one:
      '{{count}} observation n’est pas encore envoyée. Elle reste sur ce téléphone, masquée, et partira à votre prochaine connexion.',
    message_other:
      '{{count}} observations ne sont pas encore envoyées. Elles restent sur ce téléphone, masquées, et partiront à votre prochaine connexion.',
  },
  deleteAccount: {
    action: 'Supprimer le compte et les données',
    title: 'Supprimer votre compte ?',
    message:
      'Votre compte, vos observations et vos photos seront effacés du serveur et de ce téléphone. Cette action est définitive.',
    confirm: 'Tout supprimer',
    done: 'Votre compte et vos données sont supprimés.',
  },
  eraseHidden: {
    action: 'Effacer les observations des comptes déconnectés',
    count_one: '{{count}} observation masquée sur ce téléphone',
    count_other: '{{count}} observations masquées sur ce téléphone',
    title: 'Les effacer de ce téléphone ?',
    message_zero:
      'Toutes ont été envoyées et reviendront à la connexion, mais sans leur repère sur la carte.',
    message_one:
      '{{count}} n’a pas été envoyée et sera définitivement perdue. Les autres reviendront à la connexion, mais sans leur repère sur la carte.',
    message_other:
      '{{count}} n’ont pas été envoyées et seront définitivement perdues. Les autres reviendront à la connexion, mais sans leur repère sur la carte.',
    confirm: 'Effacer',
  },
  privacy: {
    title: 'Confidentialité',
    topics: {
      position: {
        title: 'Les positions exactes sont chiffrées',
        text: 'Votre téléphone chiffre chaque position avant l’envoi. Seule la personne qui détient la clé du projet peut la lire ; le serveur voit une zone d’environ 100 km. Votre téléphone garde sa propre copie pour votre carte : verrouillez-le.',
      },
      content: {
        title: 'Les photos et les notes ne sont pas secrètes',
        text: 'Les photos perdent leurs données GPS avant l’envoi. L’équipe du projet peut voir les photos et les notes : évitez tout détail qui permettrait de trouver un nid.',
      },
      identity: {
        title: 'Vous n’apparaissez pas dans les données',
        text: 'Les observations sont stockées et partagées sans votre adresse e-mail. Le serveur peut tout de même retrouver les vôtres, pour que vous puissiez les modifier, les supprimer et les récupérer sur un nouveau téléphone.',
      },
      control: {
        title: 'Ni publicité ni pistage',
        text: 'L’application ne contacte que le serveur du projet, sauf si vous demandez la carte détaillée. Vous pouvez supprimer votre compte et ses données dans les réglages ; les sauvegardes et les jeux de données déjà partagés gardent leur copie.',
      },
    },
  },
  about: {
    title: 'À propos de Honulog',
    version: 'Version {{version}}',
    description:
      'Honu signifie tortue en tahitien. Honulog est un logiciel libre sous licence MIT.',
    fingerprint: 'Empreinte de la clé des positions',
    credits: {
      font: {
        title: 'Police de caractères',
        text: 'Source Sans 3, par Adobe, sous licence SIL Open Font 1.1.',
      },
      icons: {
        title: 'Icônes',
        text: 'Lucide, par ses contributeurs, sous licence ISC.',
      },
      map: {
        title: 'Traits de côte',
        text: '© les contributeurs d’OpenStreetMap, sous licence Open Database (openstreetmap.org/copyright).',
      },
      species: {
        title: 'Statut de conservation',
        text: 'Liste rouge des espèces menacées de l’UICN.',
      },
      translations: {
        title: 'Traductions et ordre régional',
        text: 'Rédigés par un modèle d’IA. Aucun locuteur natif ni biologiste ne les a vérifiés.',
      },
    },
  },
};
