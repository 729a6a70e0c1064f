export const linkBase = (): string => window.location.pathname;
