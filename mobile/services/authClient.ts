export interface AuthClient {
  requestCode(email: string): Promise<void>;
  verifyCode(
    email: string,
    code: string,
  ): Promise<{ token: string; userId: string }>;
  signOut(token: string): Promise<void>;
}
