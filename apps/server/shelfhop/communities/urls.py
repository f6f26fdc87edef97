from django.urls import include, path

from shelfhop.communities.views import communities, memberships, posts

community_patterns = [
    path("listings", communities.CommunityListingListView.as_view()),
    path("ranking", communities.RankingView.as_view()),
    path("posts", posts.BoardPostListView.as_view()),
    path("membership", memberships.OwnMembershipView.as_view()),
    path("members", memberships.MemberListView.as_view()),
    path("join-requests/<uuid:user_id>", memberships.JoinRequestView.as_view()),
    path("join-requests/<uuid:user_id>/approve", memberships.JoinRequestApprovalView.as_view()),
    path("removed-members/<uuid:user_id>", memberships.RemovedMemberView.as_view()),
    path("admin", memberships.AdminRoleView.as_view()),
]

urlpatterns = [
    path("communities", communities.CommunityListView.as_view()),
    path("communities/<uuid:community_id>", communities.CommunityView.as_view()),
    path("communities/<uuid:community_id>/", include(community_patterns)),
    path("board-posts/<uuid:post_id>", posts.BoardPostView.as_view()),
]
