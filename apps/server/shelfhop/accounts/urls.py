from django.urls import path

from shelfhop.accounts.views import account, blocks, sign_in

urlpatterns = [
    path("me", account.MeView.as_view()),
    path("me/privacy", account.PrivacyView.as_view()),
    path("me/photo", account.ProfilePhotoView.as_view()),
    path("auth/options", sign_in.SignInOptionsView.as_view()),
    path("auth/register", sign_in.RegistrationView.as_view()),
    path("auth/login", sign_in.LoginView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/logout", account.LogoutView.as_view()),
    path("auth/phone/request", sign_in.PhoneCodeRequestView.as_view()),
    path("auth/phone/verify", sign_in.PhoneSignInView.as_view()),
    path("auth/password/request", sign_in.PasswordResetRequestView.as_view()),
    path("auth/password/reset", sign_in.PasswordResetView.as_view()),
    path("auth/password/change", account.PasswordChangeView.as_view()),
    path("auth/email/request", account.EmailVerificationRequestView.as_view()),
    path("auth/email/verify", account.EmailVerificationView.as_view()),
    path("blocks", blocks.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", blocks.BlockView.as_view()),
]
